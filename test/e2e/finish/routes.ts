import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = 'src/navigation/routes';
const NAME_THEN_TITLE = /(?:route\(|\{ name: )'(\w+)',[^]*?title: '([^']+)'/g;

/** Each route's title by its name. The files are read as text, since they import React Native. */
export const ROUTE_TITLES = new Map(
  readdirSync(FOLDER)
    .flatMap(file => [...readFileSync(join(FOLDER, file), 'utf8').matchAll(NAME_THEN_TITLE)])
    .map(([, name, title]) => [name, title]),
);
