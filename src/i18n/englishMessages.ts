import { account } from './en/account';
import { boundary } from './en/boundary';
import { common } from './en/common';
import { connection } from './en/connection';
import { live } from './en/live';
import { lotForm } from './en/lotForm';
import { map } from './en/map';
import { projects } from './en/projects';
import { report } from './en/report';
import { result } from './en/result';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { training } from './en/training';
import { verification } from './en/verification';

export const ENGLISH_MESSAGES = {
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
