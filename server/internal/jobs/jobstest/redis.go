// Package jobstest gives each test its own queues on the Redis server at TEST_REDIS_URL.
package jobstest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/jobs"
)

const defaultRedisURL = "redis://localhost:6379"

// deleteQueuesScript atomically deletes everything that asynq keeps for the queues with prefix ARGV[1].
const deleteQueuesScript = `
for _, key in ipairs(redis.call('KEYS', 'asynq:{' .. ARGV[1] .. '*')) do redis.call('DEL', key) end
for _, queue in ipairs(redis.call('SMEMBERS', 'asynq:queues')) do
	if queue:find(ARGV[1], 1, true) == 1 then redis.call('SREM', 'asynq:queues', queue) end
end
return 0`

// Queues is a set of queues whose names share a unique Prefix.
type Queues struct {
	Client *redis.Client
	Prefix string
}

// NewClient connects to the server at TEST_REDIS_URL.
func NewClient() (*redis.Client, error) {
	options, err := redis.ParseURL(cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL))
	if err != nil {
		return nil, err
	}
	return redis.NewClient(options), nil
}

// NewQueues returns queues that are deleted when the test ends.
func NewQueues(t *testing.T) Queues {
	t.Helper()
	client, err := NewClient()
	require.NoError(t, err, "TEST_REDIS_URL is not a Redis URL")
	require.NoError(t, client.Ping(t.Context()).Err(), "tests need Redis at TEST_REDIS_URL (default %s)", defaultRedisURL)
	queues := Queues{Client: client, Prefix: "test-" + rand.Text() + "-"}
	t.Cleanup(func() {
		queues.DeleteAll(t)
		require.NoError(t, client.Close())
	})
	return queues
}

// RenameJobs returns copies of originals that use these queues.
func (q Queues) RenameJobs(originals ...jobs.Job) []jobs.Job {
	var renamed []jobs.Job
	for _, job := range originals {
		job.Name = q.Prefix + job.Name
		renamed = append(renamed, job)
	}
	return renamed
}

// DeleteAll does to these queues what FLUSHALL would, and leaves the server's other keys alone.
func (q Queues) DeleteAll(t *testing.T) {
	t.Helper()
	require.NoError(t, q.Client.Eval(context.WithoutCancel(t.Context()), deleteQueuesScript, nil, q.Prefix).Err())
}
