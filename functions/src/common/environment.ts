export type Environment = Record<string, string | undefined>;

/** Throws when the variable `name` is missing or blank. */
export function readVariable(environment: Environment, name: string): string {
    const value = environment[name]?.trim();
    if (!value) {
        throw new Error(`The environment variable ${name} is not set; see functions/.env.dist`);
    }
    return value;
}

/** Returns the http or https URL in the variable `name`, without a trailing slash. */
export function readUrlVariable(environment: Environment, name: string): string {
    const url = readVariable(environment, name);
    if (!/^https?:\/\//.test(url)) {
        throw new Error(`The environment variable ${name} is not an http or https URL: ${url}`);
    }
    return url.replace(/\/+$/, '');
}
