// A test file gets a copy of `process`, and only the original's TZ reaches the Date class.
const { env } = jest.requireActual('node:vm').runInThisContext('process') as {
  env: Record<string, string | undefined>;
};

/** Return the result of `run` with the device in the IANA zone `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, run: () => Result): Result {
  const originalTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return run();
  } finally {
    if (originalTimeZone === undefined) delete env.TZ;
    else env.TZ = originalTimeZone;
  }
}
