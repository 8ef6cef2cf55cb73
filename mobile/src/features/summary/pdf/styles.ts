import { html } from './html';

// Black and greys alone, and no backgrounds, so that any printer or photocopier keeps all of it.
export const STYLES = html`<style>
  @page {
    margin: 0.5in;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      9pt/1.25 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    --gap: 12pt;
    --row: 2pt;
    color: #000;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 {
    font-size: 19pt;
    line-height: 1.15;
  }
  h2,
  .title {
    font-size: 10.5pt;
    font-weight: bold;
    color: #000;
  }
  h2 {
    padding-bottom: 2pt;
    margin-bottom: 3pt;
    border-bottom: 0.75pt solid #000;
    break-after: avoid;
  }
  h2 small {
    font-weight: normal;
  }
  small {
    font-size: 8pt;
    color: #444;
  }
  section {
    margin-top: var(--gap);
  }
  body.dense {
    --gap: 6pt;
    --row: 1pt;
    font-size: 8.5pt;
    line-height: 1.14;
  }

  header {
    display: flex;
    align-items: flex-end;
    gap: 16pt;
    padding-bottom: 5pt;
    border-bottom: 1.5pt solid #000;
  }
  header div {
    flex: 1;
  }
  header p {
    font-size: 10.5pt;
  }
  header small {
    text-align: right;
  }
  .disclaimer {
    display: block;
    margin-top: 3pt;
  }
  .adherence {
    display: flex;
    align-items: center;
    gap: 12pt;
  }
  .adherence strong {
    font-size: 24pt;
    line-height: 1;
    white-space: nowrap;
  }

  .pair {
    display: flex;
    gap: 18pt;
    break-inside: avoid;
  }
  .pair section {
    flex: 1;
    min-width: 0;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: var(--row) 6pt var(--row) 0;
    text-align: left;
    vertical-align: top;
    border-bottom: 0.5pt solid #bbb;
  }
  .heads th {
    padding-bottom: 2pt;
    vertical-align: bottom;
    border-bottom: 0.75pt solid #000;
  }
  .heads th:not(.title) {
    font-size: 8pt;
    font-weight: normal;
    color: #444;
  }
  .heads {
    break-after: avoid;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .statistics tbody th {
    font-weight: normal;
  }

  li {
    list-style: none;
    break-inside: avoid;
    padding: 1pt 0 1pt 8pt;
    text-indent: -8pt;
  }
  svg {
    display: block;
    margin-bottom: 3pt;
    width: 100%;
  }
  svg text {
    font-size: 7.5px;
    fill: #333;
  }
</style>`;
