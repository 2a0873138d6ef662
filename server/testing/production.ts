/** The least that production needs. Nothing listens at this mail server's address. */
export const PRODUCTION = {
  PUBLIC_URL: 'https://careers.example.org',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'careers@example.org',
};

/** A bucket to test against, such as the one of `.ci/with-s3`. Without one these are unset, and uploads stay on disk. */
export const S3 = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};
