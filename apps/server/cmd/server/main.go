// Command server runs the Catkin API. With the argument check-providers, it instead calls each
// configured provider and reports the results.
package main

import (
	"context"
	"fmt"
	"os"
	"slices"
	"time"

	"catkin/server/internal/config"
	"catkin/server/internal/server"
)

func main() {
	if err := runCommand(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 0:
		settings, err := config.Load(os.Environ())
		if err != nil {
			return err
		}
		return server.Run(ctx, settings, time.Now)
	case slices.Equal(arguments, []string{"check-providers"}):
		settings, err := config.LoadProviders(os.Environ())
		if err != nil {
			return err
		}
		return server.CheckProviders(ctx, settings, os.Stdout, time.Now())
	default:
		return fmt.Errorf("usage: server [check-providers], received %q", arguments)
	}
}
