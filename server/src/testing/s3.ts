import { randomUUID } from 'node:crypto';
import type { Environment } from '../platform/settings';

/** Settings for a new prefix in the bucket that `.ci/with-s3` runs, if any. */
export function s3Settings(): Environment | null {
  const { TEST_S3_URL, TEST_S3_KEY, TEST_S3_SECRET } = process.env;
  if (!TEST_S3_URL) return null;
  return {
    S3_URL: `${TEST_S3_URL}/${randomUUID()}`,
    S3_ACCESS_KEY_ID: TEST_S3_KEY,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET,
  };
}
