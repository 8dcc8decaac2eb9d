export const auth = {
  signInTitle: 'Welcome back',
  signUpTitle: 'Create account',
  signIn: 'Sign in',
  signUp: 'Sign up',
  signUpPrompt: 'New here?',
  signUpLink: 'Create an account',
  signInPrompt: 'Already have an account?',
  displayName: 'Display name',
  displayNameInvalid: 'Enter a name of up to 32 characters.',
  username: 'Username',
  usernameHint: '3–32 lowercase letters, numbers, _ or .',
  usernameInvalid: 'Use 3–32 lowercase letters, numbers, _ or .',
  email: 'Email',
  emailInvalid: 'Enter an email address, like sam@example.org.',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  passwordRequired: 'Enter your password.',
  passwordInvalid: 'Use 8 to 256 characters.',
  sessionEnded: 'You were signed out of {{serverName}}. Sign in again to continue.',
};

export const authErrors = {
  invalid_credentials: "That email and password don't match.",
  username_taken: 'That username is taken.',
  email_taken: 'That email already has an account. Try signing in.',
  registration_closed: "This server isn't open for sign-ups. Ask its admin for an invite.",
};
