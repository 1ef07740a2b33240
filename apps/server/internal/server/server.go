// Package server assembles the application and runs its listeners.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"catkin/server/internal/config"
	"catkin/server/internal/logging"
	"catkin/server/internal/metrics"
	"catkin/server/internal/postgres"
)

const (
	maxHeaderBytes    = 8 << 10
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = 20 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	deletionInterval  = time.Minute
)

// Server is one replica with open listeners.
type Server struct {
	db        *postgres.DB
	logger    *slog.Logger
	now       func() time.Time
	listeners []listener
}

type listener struct {
	net.Listener

	name    string
	handler http.Handler
}

// Run serves until SIGINT or SIGTERM, and logs to standard output.
func Run(ctx context.Context, settings config.Config, now func() time.Time) error {
	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger, flush := logging.NewLogger(os.Stdout, settings.LogLevel)
	defer flush()

	server, err := New(ctx, settings, logger, now)
	if err != nil {
		return err
	}
	return server.Serve(ctx)
}

// New migrates the database and opens the listeners. Serve releases both.
func New(ctx context.Context, settings config.Config, logger *slog.Logger, now func() time.Time) (*Server, error) {
	db, err := postgres.Open(ctx, settings.DatabaseURL, logger)
	if err != nil {
		return nil, err
	}
	server := &Server{db: db, logger: logger, now: now}
	if err := server.openListeners(ctx, settings); err != nil {
		server.close()
		return nil, err
	}
	return server, nil
}

// GetAddress returns the address of the listener named "api" or "metrics", or "" without one.
func (s *Server) GetAddress(listenerName string) string {
	for _, open := range s.listeners {
		if open.name == listenerName {
			return open.Addr().String()
		}
	}
	return ""
}

// Serve answers requests until ctx is canceled, and then finishes those in flight.
func (s *Server) Serve(ctx context.Context) error {
	defer s.close()

	group, ctx := errgroup.WithContext(ctx)
	for _, open := range s.listeners {
		httpServer := &http.Server{
			Handler:           open.handler,
			MaxHeaderBytes:    maxHeaderBytes,
			ReadHeaderTimeout: readHeaderTimeout,
			ReadTimeout:       readTimeout,
			WriteTimeout:      writeTimeout,
			IdleTimeout:       idleTimeout,
			ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelError),
		}
		s.logger.InfoContext(ctx, "listening", "listener", open.name, "address", open.Addr().String())
		group.Go(func() error {
			if err := httpServer.Serve(open); !errors.Is(err, http.ErrServerClosed) {
				return fmt.Errorf("serve %s: %w", open.name, err)
			}
			return nil
		})
		group.Go(func() error {
			<-ctx.Done()
			shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
			defer cancel()
			return httpServer.Shutdown(shutdownCtx)
		})
	}
	group.Go(func() error {
		s.deleteExpiredRowsPeriodically(ctx)
		return nil
	})
	return group.Wait()
}

func (s *Server) openListeners(ctx context.Context, settings config.Config) error {
	serverMetrics := metrics.New()
	handler, err := newAPIHandler(settings, s.db, serverMetrics, s.logger, s.now)
	if err != nil {
		return err
	}
	if err := s.openListener(ctx, "api", settings.ListenAddr, handler); err != nil {
		return err
	}
	if settings.MetricsAddr == "" {
		return nil
	}
	return s.openListener(ctx, "metrics", settings.MetricsAddr, serverMetrics.Handler())
}

func (s *Server) openListener(ctx context.Context, name, address string, handler http.Handler) error {
	socket, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("open %s listener: %w", name, err)
	}
	s.listeners = append(s.listeners, listener{Listener: socket, name: name, handler: handler})
	return nil
}

func (s *Server) deleteExpiredRowsPeriodically(ctx context.Context) {
	ticker := time.NewTicker(deletionInterval)
	defer ticker.Stop()
	for {
		_ = s.db.DeleteExpired(ctx, s.now()) // A failure is logged, and the next tick retries.
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (s *Server) close() {
	for _, open := range s.listeners {
		_ = open.Close() // Shutdown has already closed a listener that was served.
	}
	s.db.Close()
}
