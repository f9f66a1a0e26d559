# PostgreSQL for a Lanetend on the same computer:
#   POSTGRES_PASSWORD=… docker compose up --detach --wait
#   DATABASE_URL=postgres://lanetend:…@127.0.0.1:5432/lanetend
name: lanetend

services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: lanetend
      POSTGRES_DB: lanetend
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
    ports:
      - 127.0.0.1:${POSTGRES_PORT:-5432}:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=lanetend]
      interval: 5s
      retries: 12

volumes:
  database:
