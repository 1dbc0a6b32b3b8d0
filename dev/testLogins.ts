/** The accounts of `npm run dev`. The stand-in mailer shows their sign-in codes. */
export const TEST_LOGINS = {
  rider: { email: 'rider@example.com', displayName: 'Robin Hale', isModerator: false },
  moderator: { email: 'moderator@example.com', displayName: 'Morgan Reed', isModerator: true },
};
