const PHONES = [
  { name: 'caregiver', title: "The caregiver's phone" },
  { name: 'relative', title: "The relative's phone" },
];

const STYLES = `
  main { flex: 1; display: flex; flex-wrap: wrap; gap: 48px; justify-content: center; padding: 20px;
    overflow: auto; background: #dcd8cd; color: #172422; font: 600 17px system-ui, sans-serif }
  figure { margin: 0; display: grid; gap: 12px; align-content: start; text-align: center }
  iframe { width: 390px; height: clamp(600px, 100vh - 76px, 844px); border: 0; border-radius: 32px }
`;

export function FrontPage() {
  const lang = new URLSearchParams(location.search).get('lang') ?? 'en';
  return (
    <main>
      <style>{STYLES}</style>
      {PHONES.map(({ name, title }) => (
        <figure key={name}>
          <figcaption>{title}</figcaption>
          <iframe
            title={title}
            src={`/?${new URLSearchParams({ phone: name, lang }).toString()}`}
          />
        </figure>
      ))}
    </main>
  );
}
