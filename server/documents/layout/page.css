* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  --ink: #17191f;
  --muted: #555b68;
  --rule: #a9aeb8;
  --sans: 'Helvetica Neue', Arial, sans-serif;
  color: var(--ink);
  color-scheme: only light;
  font:
    17px/1.3 'Iowan Old Style',
    'Palatino Linotype',
    'Noto Serif',
    'Times New Roman',
    serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  margin-bottom: 0.5rem;
  font-size: 1.6rem;
  line-height: 1.15;
}

.sheet {
  padding: 1.25rem;
  background: #fff;
}

.firm {
  font-size: min(1rem, 4vw);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

@media screen and (min-width: 840px) {
  html {
    background: #e6e8ec;
    font-size: 15px;
  }
  .sheet {
    width: 210mm;
    min-height: 297mm;
    margin: 2rem auto;
    padding: 14mm 18mm;
    box-shadow: 0 1px 6px #0003;
  }
}

@page {
  size: A4;
  margin: 14mm 18mm;
}

@media print {
  html {
    font-size: 10.5pt;
  }
  .sheet {
    padding: 0;
  }
}
