# Settings come from .env beside this file; docs/server.md describes them.
name: hortai

services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?set PUBLIC_URL in .env}
      DATABASE_URL: postgres://hortai@postgres/hortai?sslmode=disable
      # Outside the URL, a password needs no percent-encoding.
      PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
      REDIS_URL: redis://redis:6379
      # The host's reverse proxy reaches the container from the network's gateway.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.30.80.1}
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - media:/data
    stop_grace_period: 70s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: hortai
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=localhost, --username=hortai]
      interval: 5s
      retries: 12

  redis:
    image: redis:7
    restart: unless-stopped
    # PostgreSQL holds all state, so Redis needs no persistence.
    command: [redis-server, --save, '']
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s
      retries: 12

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.80.0/24
          gateway: 172.30.80.1

volumes:
  database:
  media:
