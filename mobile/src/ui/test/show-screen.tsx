import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Link, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/internal/testing';
import { createQueryClient } from '@/api/query-provider';
import { ServicesProvider } from '@/device/services';
import { createI18n } from '@/locales/i18n';
import { createStandIns } from '../../../dev/stand-ins';
import { ToastProvider } from '../toast';

/** Pushes a screen, with no server behind it, over one that holds only the link "Open". */
export async function showScreen(Subject, { language = 'en' } = {}) {
  const services = createStandIns({
    language,
    WebSocket: globalThis.outsideJest.WebSocket,
    clock: { now: () => new Date('2027-01-07T14:10:00Z') },
  });
  const routes = inMemoryContext({
    _layout: () => <Stack />,
    index: () => <Link href="/subject">Open</Link>,
    subject: Subject,
  });

  await render(
    <ServicesProvider services={services}>
      <I18nProvider i18n={createI18n(language)}>
        <QueryClientProvider client={createQueryClient()}>
          <ToastProvider>
            <ExpoRoot context={routes} location="/" />
          </ToastProvider>
        </QueryClientProvider>
      </I18nProvider>
    </ServicesProvider>,
  );
  await fireEvent.press(await screen.findByText('Open'));
  return services;
}

export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
