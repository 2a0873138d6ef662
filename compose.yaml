# One server and its PostgreSQL, for a host that has a TLS proxy. Not yet run with Docker.
# Put PUBLIC_URL, SMTP_URL, MAIL_FROM, POSTGRES_PASSWORD (letters and digits) and any other settings in `.env`.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://careers:${POSTGRES_PASSWORD:?}@database/careers
      # The host's proxy arrives from the container network's gateway.
      TRUST_PROXY: uniquelocal
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: careers
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=careers]
      interval: 5s
      retries: 12

volumes:
  data:
  database:
