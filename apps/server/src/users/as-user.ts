/** Users sign in by their email, so that is the spec's `authSubject`. */
export const asUser = <Row extends { email: string }>(row: Row): Row & { authSubject: string } => ({
  ...row,
  authSubject: row.email,
});
