/** The app's name at the sign-in stand-in, and so the audience of its tokens. */
export const CLIENT_ID = 'jot-and-tittle-dev';
