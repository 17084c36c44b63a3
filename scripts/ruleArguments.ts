const USAGE_ERROR_EXIT_CODE = 2;

export function exitWithUsage(problem: string, usage: string): never {
  console.error(`${problem}\nUsage: ${usage}`);
  process.exit(USAGE_ERROR_EXIT_CODE);
}

/** Returns the member of `choices` that equals `value` in any case, or exits. */
export function parseChoice<Choice extends string>(
  name: string,
  value: string | undefined,
  choices: readonly Choice[],
  usage: string,
): Choice {
  const choice = choices.find(
    candidate => candidate.toLowerCase() === value?.trim().toLowerCase(),
  );
  if (choice === undefined) {
    const problem =
      value === undefined
        ? `Missing ${name}`
        : `Unknown ${name} ${JSON.stringify(value)}`;
    exitWithUsage(`${problem}. Expected one of: ${choices.join(', ')}.`, usage);
  }
  return choice;
}
