/** Makes something once for each connection, and lets it go with the connection. */
export function perConnection<C extends object, T>(
  make: (connection: C) => T,
): (connection: C) => T {
  const made = new WeakMap<C, T>();
  return (connection) => {
    const value = made.get(connection) ?? make(connection);
    made.set(connection, value);
    return value;
  };
}
