package main

import (
	"log"
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/serverprocess"
	"ashiba/server/internal/testdb"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "ashiba-server-test")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	if binaryPath, err = serverprocess.Build(outputDirectory); err != nil {
		log.Panic(err)
	}
	m.Run()
}

func startServer(t *testing.T) *serverprocess.Server {
	t.Helper()
	server, err := serverprocess.Start(binaryPath, testdb.CreateSchema(t).URL)
	require.NoError(t, err)
	t.Cleanup(server.Kill)
	return server
}

func TestServerIsHealthyAfterStartingOnEmptySchema(t *testing.T) {
	response, err := http.Get(startServer(t).BaseURL + "/healthz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestServerExitsWithStatus0OnShutdownSignal(t *testing.T) {
	for _, shutdownSignal := range []os.Signal{os.Interrupt, syscall.SIGTERM} {
		t.Run(shutdownSignal.String(), func(t *testing.T) {
			server := startServer(t)

			require.NoError(t, server.Command.Process.Signal(shutdownSignal))

			assert.NoError(t, server.Command.Wait())
		})
	}
}

func TestStartupFailurePrintsOneLineWithoutPassword(t *testing.T) {
	const password = "example-password"
	emptySocketDirectory := url.QueryEscape(t.TempDir())
	unreachableURL := "postgres://ashiba:" + password + "@/ashiba?host=" + emptySocketDirectory
	testCases := map[string]struct{ databaseURL, trustedProxies, expectedMessage string }{
		"missing DATABASE_URL":    {"", "", `\"DATABASE_URL\" should not be empty`},
		"invalid DATABASE_URL":    {unreachableURL + "&port=invalid", "", "DATABASE_URL is invalid"},
		"unreachable database":    {unreachableURL, "", "connect to DATABASE_URL"},
		"invalid TRUSTED_PROXIES": {testdb.CreateSchema(t).URL, "proxy", "parse TRUSTED_PROXIES"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			command := exec.CommandContext(t.Context(), binaryPath)
			command.Env = append(os.Environ(),
				"PORT=0", "DATABASE_URL="+testCase.databaseURL, "TRUSTED_PROXIES="+testCase.trustedProxies)

			output, err := command.CombinedOutput()

			assert.EqualError(t, err, "exit status 1")
			assert.Equal(t, 1, strings.Count(string(output), "\n"))
			assert.Contains(t, string(output), testCase.expectedMessage)
			assert.NotContains(t, string(output), password)
		})
	}
}
