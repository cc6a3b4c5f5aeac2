/** The dev server takes this token as the user `name`. */
export const signInAs = (name) => ({ requestIdToken: async () => `dev:${name}` });
