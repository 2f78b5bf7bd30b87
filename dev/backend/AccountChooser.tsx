import type { ReactElement } from 'react';

export interface ProviderAccount {
  email: string;
  description: string;
  isEmailVerified: boolean;
}

const STYLESHEET = `
  body { max-width: 22rem; margin: 2rem auto; padding: 0 1rem; background: #f5f7fb;
    color: #161c2c; font: 16px/1.4 Arial, sans-serif }
  button { width: 100%; min-height: 48px; margin-top: 12px; padding: 12px 16px; cursor: pointer;
    border: 1px solid #808ba6; border-radius: 10px; background: #fff; color: inherit; font: inherit }
  small { display: block; color: #525e7a }
`;

/** Submits the chosen `email`, or an empty one to cancel. */
export function AccountChooser({ accounts }: { accounts: ProviderAccount[] }): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Development sign-on</title>
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <h1>Development sign-on</h1>
        <p>Choose an account.</p>
        <form>
          {accounts.map(({ email, description }) => (
            <button key={email} name="email" value={email}>
              {email} <small>{description}</small>
            </button>
          ))}
          <button name="email" value="">
            Cancel
          </button>
        </form>
      </body>
    </html>
  );
}
