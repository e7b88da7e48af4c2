FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /output/hortai ./cmd/hortai && mkdir /output/data

# The base image has CA certificates, time zones and an unprivileged user, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/hortai /usr/local/bin/hortai
COPY --from=build --chown=nonroot:nonroot /output/data /data
ENV MEDIA_DIRECTORY=/data/media
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["hortai"]
CMD ["serve"]
