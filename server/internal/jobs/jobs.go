// Package jobs runs background work through asynq.
//
// Redis only carries wake-up calls. Each Job lists its due work from PostgreSQL and claims it
// there, so a task that is lost or delivered twice does no harm, and any number of instances may run.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

// Job is one kind of background work. It has workers of its own, so its backlog delays no other Job.
type Job struct {
	// Name is the asynq queue and task type.
	Name        string
	Concurrency int
	// ScanInterval is the time between calls of ListDue.
	ScanInterval time.Duration
	// Timeout limits one call of Run. A task that is lost with its process blocks its key for this long.
	Timeout time.Duration
	// ListDue returns the keys that have work to do.
	ListDue func(ctx context.Context) ([]string, error)
	// Run does the work of key. A failure is not retried by asynq; ListDue returns the key again.
	Run func(ctx context.Context, key string) error
}

// Run schedules and executes jobs until ctx is cancelled. It outlasts outages of Redis and PostgreSQL.
func Run(ctx context.Context, redisClient redis.UniversalClient, logger *slog.Logger, jobs ...Job) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, job := range jobs {
		group.Go(func() error { return runJob(ctx, redisClient, logger.With("job", job.Name), job) })
	}
	return group.Wait()
}

func runJob(ctx context.Context, redisClient redis.UniversalClient, logger *slog.Logger, job Job) error {
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       job.Concurrency,
		Queues:            map[string]int{job.Name: 1},
		BaseContext:       func() context.Context { return ctx },
		TaskCheckInterval: min(job.ScanInterval/4, time.Second),
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.WarnLevel,
	})
	handleTask := func(taskCtx context.Context, task *asynq.Task) error {
		key := string(task.Payload())
		if err := job.Run(taskCtx, key); err != nil && ctx.Err() == nil {
			logger.Error("job failed", "key", key, "error", err)
		}
		// Success releases the task's uniqueness lock at once and keeps the archive empty.
		return nil
	}
	client := asynq.NewClientFromRedisClient(redisClient)
	scan := func() {
		if err := enqueueDue(ctx, client, job); err != nil && ctx.Err() == nil {
			logger.Error("job scheduling failed", "error", err)
		}
	}

	// Workers that start on an empty queue sleep before they check it again.
	scan()
	if err := server.Start(asynq.HandlerFunc(handleTask)); err != nil {
		return fmt.Errorf("start workers of job %s: %w", job.Name, err)
	}
	defer server.Shutdown()

	ticker := time.NewTicker(job.ScanInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			scan()
		}
	}
}

func enqueueDue(ctx context.Context, client *asynq.Client, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, job.Timeout)
	defer cancel()
	keys, err := job.ListDue(ctx)
	if err != nil {
		return err
	}
	for _, key := range keys {
		// Unlike a fixed TaskID, a uniqueness lock expires, so a dead task cannot block its successors.
		_, err := client.EnqueueContext(ctx, asynq.NewTask(job.Name, []byte(key)),
			asynq.Queue(job.Name), asynq.Unique(job.Timeout), asynq.Timeout(job.Timeout), asynq.MaxRetry(0))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue key %q: %w", key, err)
		}
	}
	return nil
}
