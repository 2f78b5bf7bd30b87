import type { ReactElement, ReactNode } from 'react';

export function FieldSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="field-section">
      <h2>{title}</h2>
      <dl className="fields">{children}</dl>
    </section>
  );
}

interface FieldProps {
  label: string;
  /** A missing value prints as a blank line, to be filled in by hand. */
  value?: ReactNode;
  width?: 'quarter' | 'half' | 'full';
}

export function Field({ label, value, width = 'half' }: FieldProps): ReactElement {
  return (
    <div className={`field ${width}`}>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

/** Empty boxes, to be ticked by hand. */
export function ChoiceField({
  label,
  choices,
}: {
  label: string;
  choices: string[];
}): ReactElement {
  const boxes = choices.map((choice) => (
    <span key={choice} className="choice">
      {choice}
    </span>
  ));
  return <Field label={label} value={boxes} width="full" />;
}
