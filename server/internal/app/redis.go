package app

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"
)

// go-redis has one global logger, which prints unstructured lines about errors that it also returns.
func init() {
	redis.SetLogger(discardLogger{})
}

type discardLogger struct{}

func (discardLogger) Printf(context.Context, string, ...any) {}

func connectRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL, such as redis://:password@host:6379/0")
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot connect to Redis at REDIS_URL: %w", err), client.Close())
	}
	return client, nil
}
