# Proximity on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate.
# From the root of a checkout, with the .env of `proximity init` and a POSTGRES_PASSWORD in it:
#   docker compose --env-file .env -f deploy/compose.yaml up --detach --build
name: proximity

services:
  proximity:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: ../.env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://proximity:${POSTGRES_PASSWORD:?letters and digits}@postgres/proximity
      # Only Caddy publishes a port, and it replaces any X-Forwarded-For that a client sends.
      TRUST_PROXY: uniquelocal
    volumes:
      - photos:/data
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: proximity
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username proximity
      interval: 5s
    restart: unless-stopped

  caddy:
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?the address that members open}
      UPSTREAM: proximity:3000
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

volumes:
  photos:
  database:
  certificates:
