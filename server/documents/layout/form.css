table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

h2 {
  margin: 1.3rem 0 0.45rem;
  font: 700 0.74rem var(--sans);
  letter-spacing: 0.12em;
  text-transform: uppercase;
  break-after: avoid;
}

.letterhead {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 1.5rem;
  margin-bottom: 1.1rem;
  padding-bottom: 0.5rem;
  border-bottom: 3px double var(--ink);
}

.reference {
  flex: none;
  color: var(--muted);
  font: 0.72rem var(--sans);
  text-align: right;
}

.reference strong {
  display: block;
  color: var(--ink);
  font-size: 1rem;
}

.addressee {
  display: flex;
  flex-wrap: wrap;
  gap: 0.4rem;
  margin-bottom: 0.5rem;
  font-style: italic;
}

.addressee::after {
  content: '';
  flex: 1 1 10rem;
  min-height: 1.2rem;
  border-bottom: 1px solid var(--rule);
}

.field-section,
.statement,
.closing {
  break-inside: avoid;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 0.45rem 1rem;
}

.field {
  display: flex;
  flex-direction: column;
}

.field.half {
  grid-column: span 2;
}

.field.full {
  grid-column: 1 / -1;
}

.field dt {
  color: var(--muted);
  font: 0.7rem/1.3 var(--sans);
}

.field dd {
  flex: 1 0 auto;
  min-height: 1.45rem;
  border-bottom: 1px solid var(--rule);
}

.choice {
  display: inline-block;
  margin-right: 1.4rem;
}

.choice::before {
  content: '';
  display: inline-block;
  width: 0.65rem;
  height: 0.65rem;
  margin-right: 0.4rem;
  border: 1px solid var(--ink);
}

.statement + .statement {
  margin-top: 1rem;
}

.statement blockquote p {
  margin-top: 0.45rem;
  white-space: pre-line;
}

.signature {
  text-align: center;
}

.signature-area {
  height: 3.4rem;
  border-bottom: 1px solid var(--ink);
}

.signature img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.signature figcaption {
  padding-top: 0.15rem;
  font-size: 0.92rem;
}

.signature small {
  display: block;
  color: var(--muted);
  font: 0.68rem var(--sans);
}

.closing {
  display: grid;
  align-items: start;
  gap: 0 1rem;
  margin-top: 1rem;
}

@media print, (min-width: 600px) {
  .fields {
    grid-template-columns: repeat(4, 1fr);
  }
  .statement .signature {
    width: calc(50% - 0.5rem);
    margin-left: auto;
  }
  .closing {
    grid-template-columns: repeat(2, 1fr);
    margin-top: 0.4rem;
  }
  .closing .fields {
    grid-template-columns: repeat(2, 1fr);
    align-content: end;
    height: 3.4rem;
  }
  .closing .signature {
    grid-column: 2;
  }
}
