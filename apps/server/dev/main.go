// Command dev runs the production server with a settable clock, and manages its database.
//
// DEV_CLOCK_START (RFC 3339) sets the instant at start; time runs on from it.
// DEV_DROP_DATABASE=true drops the database on exit. A missing database is always created.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"catkin/server/dev/devdb"
	"catkin/server/internal/config"
	"catkin/server/internal/server"
)

func main() {
	if err := runServer(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	// The handlers stay installed until the database is dropped, so a second signal is ignored.
	signalCtx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A parent that has exited closes the log pipe, which must not end the process either.
	signal.Ignore(syscall.SIGPIPE)

	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	now, err := newClock(os.Getenv("DEV_CLOCK_START"))
	if err != nil {
		return err
	}
	if err := devdb.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	err = server.Run(signalCtx, settings, now)
	if os.Getenv("DEV_DROP_DATABASE") == "true" {
		err = errors.Join(err, devdb.Drop(ctx, settings.DatabaseURL))
	}
	return err
}

// newClock returns a clock that starts at clockStart, or the real clock when it is empty.
func newClock(clockStart string) (func() time.Time, error) {
	if clockStart == "" {
		return time.Now, nil
	}
	start, err := time.Parse(time.RFC3339, clockStart)
	if err != nil {
		return nil, fmt.Errorf("DEV_CLOCK_START must be an RFC 3339 instant such as 2027-04-13T15:00:00Z, received %q", clockStart)
	}
	realStart := time.Now()
	return func() time.Time { return start.Add(time.Since(realStart)) }, nil
}
