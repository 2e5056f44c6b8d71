/** What came of input from outside: its value, or why it was refused. Any other failure is thrown. */
export type Result<T, Why = string> = { value: T } | { error: Why };
