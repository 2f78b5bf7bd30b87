export const signIn = {
  prompt: 'Sign in with your office account.',
  tagline: 'Record a service beside the family, with or without a signal.',
  email: 'Email',
  password: 'Password',
  emailMissing: 'Enter your email',
  passwordMissing: 'Enter your password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  useSso: 'Use single sign-on',
  encryptionNote: 'Everything on this device is encrypted',
  firstConnectionNeeded: 'Connection needed for first sign-in',
  connectionNeeded: 'Connection needed to sign in again',
  chooseHome: 'Choose your funeral home.',
  sessionEnded_zero: 'The session has ended. Sign in again to continue.',
  sessionEnded_one:
    'The session has ended. 1 unsent service is safe on this device. Sign in again to continue.',
  sessionEnded_other:
    'The session has ended. {{count}} unsent services are safe on this device. Sign in again to continue.',
  databaseFailures: {
    key_lost:
      "This device no longer has the key to this account's data, which can happen after restoring a backup. Services that were sent are safe at the office.",
    newer_format:
      "A newer version of Cipresso saved this account's data. Update the app to open it. Nothing was lost.",
    unreadable:
      "This device can't read this account's data. Free some space and restart the device before you remove anything. Services that were sent are safe at the office.",
  },
  removal: {
    action: "Remove this account's data",
    title: 'Remove the data of {{name}}?',
    message_zero: 'It will be deleted from this device. Nothing changes at the office.',
    message_one:
      "1 unsent service will be deleted and won't reach the office. This can't be undone.",
    message_other:
      "{{count}} unsent services will be deleted and won't reach the office. This can't be undone.",
    unreadable:
      "Any service that wasn't sent will have to be recorded again. This can't be undone.",
  },
  failures: {
    invalid_credentials: "The email or the password isn't right.",
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    unreachable: "The office can't be reached. Check the connection and try again.",
    no_home: "This account doesn't belong to a funeral home. Ask the office to add it.",
    key_lost: "Restart the device and try again. If that doesn't help, remove this account's data.",
    newer_format: 'Update Cipresso to sign in to this account.',
    unreadable:
      "Free some space and restart the device. If that doesn't help, remove this account's data.",
    device_error: "This device couldn't save the sign-in. Free some space and try again.",
    sso_unknown_user: 'The office has no account for that email. Ask the office to create one.',
    sso_denied: "Single sign-on wasn't completed. Try again.",
    sso_unavailable: "Single sign-on isn't available. Use your email and password.",
  },
};
