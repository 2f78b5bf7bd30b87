.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 1.1em;
  min-height: calc(100vh - 2.5rem);
  padding: 2.2em 1.4em 1.6em;
  border: 0.25em solid var(--ink);
  outline: 1px solid var(--ink);
  outline-offset: -0.55em;
  text-align: center;
  text-wrap: balance;
}

.notice h1 {
  margin: 0.2em 0 0.1em;
  font-size: min(2.7em, 11vw);
  line-height: 1.05;
}

.notice h1 span {
  display: inline-block;
}

.notice h1[data-long='true'] {
  font-size: 1.75em;
}

.notice p[data-long='true'] {
  font-size: 0.75em;
}

.notice .firm {
  padding-top: 1em;
  border-top: 1px solid var(--rule);
  color: var(--muted);
  font-size: 0.75rem;
}

.notice-lead {
  font-style: italic;
}

.notice-prominent {
  font-size: 1.2em;
  font-weight: 700;
}

.portrait {
  width: 7.6em;
  height: 9.5em;
  padding: 0.2em;
  border: 1px solid var(--ink);
  border-radius: 50%;
  object-fit: cover;
}

.ornament {
  width: 10em;
  margin-top: 1em;
  fill: var(--ink);
}

.blank-line {
  display: inline-block;
  width: 12em;
  border-bottom: 1px solid var(--rule);
}

@media print, (min-width: 840px) {
  .notice {
    min-height: 264mm;
    gap: 0.6em;
    font-size: 17pt;
  }

  .notice:has([data-long='true']) {
    font-size: 15pt;
  }
}
