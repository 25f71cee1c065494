export { expect } from '@playwright/test';

export { type Client, createFarm, PASSWORD, signUp } from '../../apps/server/src/testing/client';
export * from './actions';
export { DESK, PHONE } from './browser';
export { test } from './fixtures';
export { startServer } from './server';
