package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestShutdownWaitsForInFlightRequest(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	serveResults := make(chan error, 1)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		hasReturned := func() bool { return len(serveResults) > 0 }
		assert.Never(t, hasReturned, 100*time.Millisecond, 10*time.Millisecond, "serveRequests returned early")
		writer.WriteHeader(http.StatusNoContent)
	})
	go func() { serveResults <- serveRequests(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResults)
}
