package logging

import (
	"errors"
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type fakeOutput struct {
	strings.Builder

	err error
}

func (o *fakeOutput) Write(data []byte) (int, error) {
	if o.err != nil {
		return 0, o.err
	}
	return o.Builder.Write(data)
}

func TestRecordIsWrittenWithinTheFlushDelay(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		var output fakeOutput
		logger, _ := NewLogger(&output, slog.LevelInfo)

		logger.Info("first")
		time.Sleep(flushDelay)
		synctest.Wait()

		assert.Contains(t, output.String(), `"msg":"first"`)
	})
}

func TestLoggingResumesAfterAWriteError(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		output := fakeOutput{err: errors.New("no space left on device")}
		logger, flush := NewLogger(&output, slog.LevelInfo)
		logger.Info("first")
		flush()

		output.err = nil
		logger.Info("second")
		flush()

		assert.Contains(t, output.String(), `"msg":"second"`)
	})
}
