/** The operator that server/dev/ creates. */
export const OPERATOR_LOGIN = {
  username: 'operator@example.com',
  password: 'errand-development',
};
