export { expect } from '@playwright/test';

export * from '../../server/src/testing';
export { test, testFromScratch } from './fixtures';
export { networkOf } from './network';
