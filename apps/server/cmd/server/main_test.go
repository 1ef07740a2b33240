package main

import (
	"bufio"
	"encoding/json"
	"net"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/devdb"
	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/openapi"
)

const (
	// runMainVariable makes the test binary run main, so that a test can send it a signal.
	runMainVariable = "CATKIN_TEST_RUN_MAIN"
	waitTimeout     = 20 * time.Second
	pollInterval    = 10 * time.Millisecond
)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// startServerProcess returns the process and the address from its first log record.
func startServerProcess(t *testing.T, providers *fakeprovider.Server) (*exec.Cmd, string) {
	t.Helper()
	command := exec.CommandContext(t.Context(), os.Args[0])
	command.Env = slices.Concat(os.Environ(), providers.GetEnvironment(), []string{
		runMainVariable + "=true", "DATABASE_URL=" + devdb.CreateForTest(t),
		"LISTEN_ADDR=127.0.0.1:0", "METRICS_ADDR=", "LOG_LEVEL=info",
	})
	command.Stderr = os.Stderr
	log, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	line, err := bufio.NewReader(log).ReadBytes('\n')
	require.NoError(t, err)
	var record struct {
		Address string `json:"address"`
	}
	require.NoError(t, json.Unmarshal(line, &record))
	return command, record.Address
}

func isListening(t *testing.T, address string) bool {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
	if err == nil {
		assert.NoError(t, connection.Close())
	}
	return err == nil
}

func TestSIGTERMFinishesRequestsInFlight(t *testing.T) {
	t.Parallel()
	providers := fakeprovider.Start(time.Now)
	t.Cleanup(providers.Close)
	release := make(chan struct{})
	providers.SetMiddleware(fakeprovider.BlockUntil(release), fakeprovider.Pollen)
	process, address := startServerProcess(t, providers)

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet,
		"http://"+address+"/v1/conditions?lat=30.27&lon=-97.74&tz=UTC", http.NoBody)
	require.NoError(t, err)
	pollenStatus := make(chan openapi.SourceStatus, 1)
	go func() {
		defer close(pollenStatus)
		response, err := http.DefaultClient.Do(request)
		if !assert.NoError(t, err) {
			return
		}
		defer response.Body.Close()
		var conditions openapi.Conditions
		assert.NoError(t, json.NewDecoder(response.Body).Decode(&conditions))
		pollenStatus <- conditions.Sources.Pollen.Status
	}()
	require.Eventually(t, func() bool { return providers.GetCallCount(fakeprovider.Pollen) == 1 }, waitTimeout, pollInterval)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	require.Eventually(t, func() bool { return !isListening(t, address) }, waitTimeout, pollInterval)
	close(release)

	assert.Equal(t, openapi.SourceStatusOk, <-pollenStatus)
	assert.NoError(t, process.Wait())
}

func TestUnknownArgumentPrintsTheUsage(t *testing.T) {
	t.Parallel()

	err := runCommand(t.Context(), []string{"migrate"})

	assert.EqualError(t, err, `usage: server [check-providers], received ["migrate"]`)
}
