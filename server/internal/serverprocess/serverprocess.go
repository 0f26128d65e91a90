// Package serverprocess runs the server binary as a child process for tests and the benchmark.
package serverprocess

import (
	"bufio"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
)

var listeningLinePattern = regexp.MustCompile(`msg="server listening" port=(\d+)`)

// Server is a running server process.
type Server struct {
	BaseURL string
	Command *exec.Cmd
}

// Build compiles the server into outputDirectory and returns the path of the binary.
func Build(outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "ashiba-server")
	output, err := exec.Command("go", "build", "-o", binaryPath, "ashiba/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build server: %w: %s", err, output)
	}
	return binaryPath, nil
}

// Start runs binaryPath on an ephemeral port with a rate limit that no local client can reach,
// and returns once the server is listening. The caller must call Kill.
func Start(binaryPath, databaseURL string) (*Server, error) {
	command := exec.Command(binaryPath)
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "PORT=0", "RATE_LIMIT_PER_MINUTE=100000000")
	stderr, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}

	server := &Server{Command: command}
	port, err := readPort(stderr)
	if err != nil {
		server.Kill()
		return nil, err
	}
	// The server blocks on a full pipe unless its request log is read.
	go io.Copy(io.Discard, stderr)
	server.BaseURL = "http://127.0.0.1:" + port
	return server, nil
}

func readPort(serverLog io.Reader) (string, error) {
	firstLine, err := bufio.NewReader(serverLog).ReadString('\n')
	if err != nil {
		return "", fmt.Errorf("read server log: %w", err)
	}
	match := listeningLinePattern.FindStringSubmatch(firstLine)
	if match == nil {
		return "", fmt.Errorf("server did not start: %s", firstLine)
	}
	return match[1], nil
}

// Kill sends SIGKILL and waits for the process to exit. It has no effect on an exited process.
func (s *Server) Kill() {
	// Kill fails if the process has exited, and Wait returns the signal as an error. Both are expected.
	_ = s.Command.Process.Kill()
	_ = s.Command.Wait()
}
