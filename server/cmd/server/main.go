// Command server receives mistake reports from the Ashiba app and stores them in PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"ashiba/server/internal/config"
	"ashiba/server/internal/database"
	"ashiba/server/internal/httpapi"
)

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	store, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	router, err := httpapi.NewRouter(settings, store, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("bind PORT %d: %w", settings.Port, err)
	}
	logger.Info("server listening", "port", listener.Addr().(*net.TCPAddr).Port)
	return serveRequests(ctx, listener, router, logger)
}
