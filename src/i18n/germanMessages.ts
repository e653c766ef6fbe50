import { account } from './de/account';
import { boundary } from './de/boundary';
import { common } from './de/common';
import { connection } from './de/connection';
import { live } from './de/live';
import { lotForm } from './de/lotForm';
import { map } from './de/map';
import { projects } from './de/projects';
import { report } from './de/report';
import { result } from './de/result';
import { settings } from './de/settings';
import { sync } from './de/sync';
import { training } from './de/training';
import { verification } from './de/verification';

export const GERMAN_MESSAGES = {
  account,
  boundary,
  common,
  connection,
  live,
  lotForm,
  map,
  projects,
  report,
  result,
  settings,
  sync,
  training,
  verification,
};
