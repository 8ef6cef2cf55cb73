import { newFamily, openCaregiverPhone } from '../kit';
import { photographCard, printPdf, shareSummary, takeTenAndMissTwo, textOfPages } from '../visits';

test('with 10 taken and 2 missed, the PDF shows 83% and the disclaimer, and no card photo', async () => {
  const family = await newFamily();
  await takeTenAndMissTwo(family);
  const phone = await openCaregiverPhone(family, { path: '/health-card' });
  await photographCard(phone);
  await phone.reopen('/more');

  await phone.press(/^Doctor summary/);
  const shared = await shareSummary(phone);

  const [page] = await textOfPages(await printPdf(shared));
  expect(page).toContain('83% Adherence (self-reported) 10 of 12 doses confirmed as taken.');
  expect(page).toContain('This app does not replace medical advice and does not diagnose.');
  expect(shared.html).not.toMatch(/<img|<image|url\(|data:|\.jpg/);
});
