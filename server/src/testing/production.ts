/** The least that production needs. Nothing listens at this mail server's address. */
export const PRODUCTION = {
  PUBLIC_URL: 'https://careers.example.org',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'careers@example.org',
};
