package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/jobs"
	"hortai/server/internal/jobs/jobstest"
)

const (
	// waitTimeout is reached only by a failing test.
	waitTimeout  = time.Minute
	waitInterval = 10 * time.Millisecond
)

// buildJob returns a job whose one key is always due.
func buildJob(name string, run func(ctx context.Context) error) jobs.Job {
	return jobs.Job{
		Name:         name,
		Concurrency:  2,
		ScanInterval: 20 * time.Millisecond,
		Timeout:      time.Hour,
		ListDue:      func(context.Context) ([]string, error) { return []string{"key"}, nil },
		Run:          func(ctx context.Context, _ string) error { return run(ctx) },
	}
}

// buildCountingJob returns a job that counts its runs and then calls finish.
func buildCountingJob(name string, finish func(ctx context.Context) error) (jobs.Job, *atomic.Int32) {
	var runCount atomic.Int32
	return buildJob(name, func(ctx context.Context) error {
		runCount.Add(1)
		return finish(ctx)
	}), &runCount
}

func succeed(context.Context) error { return nil }

func blockUntilCancelled(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

// startJobs runs list until the test ends.
func startJobs(t *testing.T, client redis.UniversalClient, list ...jobs.Job) {
	t.Helper()
	result := make(chan error)
	go func() { result <- jobs.Run(t.Context(), client, slog.New(slog.DiscardHandler), list...) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
}

func startJobsOnRedis(t *testing.T, list ...jobs.Job) {
	t.Helper()
	t.Parallel()
	queues := jobstest.NewQueues(t)
	startJobs(t, queues.Client, queues.RenameJobs(list...)...)
}

func waitForCount(t *testing.T, counter *atomic.Int32, expected int32) {
	t.Helper()
	require.Eventually(t, func() bool { return counter.Load() >= expected }, waitTimeout, waitInterval)
}

func TestRunRepeatsAKeyThatStaysDueAfterAFailure(t *testing.T) {
	job, runCount := buildCountingJob("failing", func(context.Context) error { return errors.New("failure") })

	startJobsOnRedis(t, job)

	waitForCount(t, runCount, 3)
}

func TestRunRepeatsAKeyAfterAPanic(t *testing.T) {
	job, runCount := buildCountingJob("panicking", func(context.Context) error { panic("defect") })
	job.Timeout = time.Second

	startJobsOnRedis(t, job)

	waitForCount(t, runCount, 2)
}

func TestRunCancelsATaskAtItsTimeout(t *testing.T) {
	var timeoutCount atomic.Int32
	job := buildJob("hanging", func(ctx context.Context) error {
		if errors.Is(blockUntilCancelled(ctx), context.DeadlineExceeded) {
			timeoutCount.Add(1)
		}
		return nil
	})
	job.Timeout = time.Second

	startJobsOnRedis(t, job)

	waitForCount(t, &timeoutCount, 1)
}

func TestRunDoesNotEnqueueAKeyThatIsRunning(t *testing.T) {
	job, runCount := buildCountingJob("slow", blockUntilCancelled)
	var scanCount atomic.Int32
	job.ListDue = func(context.Context) ([]string, error) {
		scanCount.Add(1)
		return []string{"key"}, nil
	}

	startJobsOnRedis(t, job)

	waitForCount(t, runCount, 1)
	waitForCount(t, &scanCount, scanCount.Load()+10)
	assert.EqualValues(t, 1, runCount.Load())
}

func TestRunKeepsOneJobsBacklogFromDelayingAnother(t *testing.T) {
	blockedJob := buildJob("blocked", blockUntilCancelled)
	blockedJob.ListDue = func(context.Context) ([]string, error) { return []string{"a", "b", "c", "d", "e"}, nil }
	healthyJob, runCount := buildCountingJob("healthy", succeed)

	startJobsOnRedis(t, blockedJob, healthyJob)

	waitForCount(t, runCount, 5)
}

func TestRunContinuesAfterAFailedScan(t *testing.T) {
	job, runCount := buildCountingJob("scanned", succeed)
	var scanCount atomic.Int32
	job.ListDue = func(context.Context) ([]string, error) {
		if scanCount.Add(1) < 3 {
			return nil, errors.New("database is down")
		}
		return []string{"key"}, nil
	}

	startJobsOnRedis(t, job)

	waitForCount(t, runCount, 1)
}

// This also shows that asynq works on miniredis, which the development server uses.
func TestRunContinuesAfterRedisRestartsEmpty(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	job, runCount := buildCountingJob("repeating", succeed)
	startJobs(t, client, job)
	waitForCount(t, runCount, 2)

	server.Close()
	server.FlushAll()
	require.NoError(t, server.Restart())

	waitForCount(t, runCount, runCount.Load()+3)
}
