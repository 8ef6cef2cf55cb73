const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="760" height="1012" viewBox="10 -103 380 506">
  <rect x="10" y="-103" width="380" height="506" fill="#4A4540"/>
  <rect x="40" y="50" width="320" height="200" rx="14" fill="#F4F8FB"/>
  <path d="M78 74h16v16h16v16H94v16H78v-16H62V90h16z" fill="#2A6FB0"/>
  <path d="M134 90h150M134 108h90M68 180h220M68 202h160M68 224h110"
    stroke="#9FB2C4" stroke-width="10" stroke-linecap="round"/>
</svg>`;

/** What the stand-in camera is always pointed at. */
export const SAMPLE_CARD_URI = `data:image/svg+xml;base64,${btoa(DRAWING)}`;
