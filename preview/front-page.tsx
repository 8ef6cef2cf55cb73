const STYLES = `
  main { flex: 1; display: flex; flex-wrap: wrap; gap: 16px 32px; justify-content: center; padding: 20px;
    overflow: auto; background: #dcd8cd; color: #172422; font: 16px/1.45 system-ui, sans-serif }
  aside { width: 300px; padding-top: 28px }
  h1 { margin: 0; font-size: 22px }
  ol { padding-left: 22px }
  li { margin-bottom: 8px }
  a { color: #0b5750; font-weight: 600 }
  figure { margin: 0; display: grid; gap: 12px; align-content: start; text-align: center; font-weight: 600 }
  iframe { width: 390px; height: clamp(600px, 100vh - 76px, 844px); border: 0; border-radius: 32px }
  @media (max-width: 1200px) { aside { order: 1; width: 812px; padding-top: 0 } }
`;

/** Each phone gets its own session from the page's address, and all the other settings. */
export function FrontPage({ query }: { query: string }) {
  function addressOf(phone: string, otherPhonesSession: string) {
    const settings = new URLSearchParams(query);
    settings.set('phone', phone);
    settings.delete(otherPhonesSession);
    return `/?${settings.toString()}`;
  }

  return (
    <main>
      <style>{STYLES}</style>
      <Guide />
      <Phone title="The caregiver's phone" address={addressOf('caregiver', 'deviceToken')} />
      <Phone title="The relative's phone" address={addressOf('relative', 'token')} />
    </main>
  );
}

function Phone({ title, address }: { title: string; address: string }) {
  return (
    <figure>
      <figcaption>{title}</figcaption>
      <iframe title={title} src={address} />
    </figure>
  );
}

function Guide() {
  return (
    <aside>
      <h1>Elderly Care Companion</h1>
      <ol>
        <li>On the first phone, create an account and add a relative.</li>
        <li>On the second, choose “I received a code” and type it.</li>
        <li>Add a medication that is due in a few minutes.</li>
        <li>Press “I took it”, and watch Today.</li>
      </ol>
      <p>
        For a family with three months of history, run <code>npm run seed</code> and open the
        address that it prints.
      </p>
      <p>
        Nothing rings here. Pushes and mail are printed in the terminal, the summary opens in a tab
        to print, and a CSV is downloaded.
      </p>
      <p>
        <a href="/?lang=en">English</a> · <a href="/?lang=es">Español</a>
      </p>
    </aside>
  );
}
