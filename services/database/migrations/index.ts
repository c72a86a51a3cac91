import { records } from './001-records';
import { library } from './002-library';
import { readings } from './003-readings';
import { search } from './004-search';
import { sync } from './005-sync';

/** Append only: a database's `user_version` is the number of these that it has run. */
export const MIGRATIONS = [records, library, readings, search, sync];
