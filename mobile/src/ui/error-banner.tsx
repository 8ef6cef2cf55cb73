import { Banner } from './banner';
import { useAnnouncement } from './use-announcement';
import { useErrorText } from './use-error-text';

/** Takes a sentence that is ready to show, or an error to put into words. */
export function ErrorBanner({ error }: { error?: string | Error | null }) {
  const errorText = useErrorText();
  const text = error && typeof error !== 'string' ? errorText(error) : error;
  useAnnouncement(text);

  return text ? <Banner tone="danger" text={text} /> : null;
}
