import { newFamily, openCaregiverPhone, openRelativePhone } from '../../../test/kit';

// Only the PDF uses this library, so it is loaded exactly when the PDF's code is.
const mockPdfCodeLoaded = jest.fn();
jest.mock('escape-html', () => {
  mockPdfCodeLoaded();
  return jest.requireActual('escape-html');
});

test("the PDF's code is loaded by opening the summary, not by starting simple mode", async () => {
  const family = await newFamily();

  const relativePhone = await openRelativePhone(family);
  await relativePhone.findByText(/^No medicine now/);
  expect(mockPdfCodeLoaded).not.toHaveBeenCalled();

  const caregiverPhone = await openCaregiverPhone(family, { path: '/summary' });
  await caregiverPhone.findByRole('button', { name: 'Share as PDF' });
  expect(mockPdfCodeLoaded).toHaveBeenCalled();
});
