import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParameters } from './types';

export const navigationRef = createNavigationContainerRef<RouteParameters>();
