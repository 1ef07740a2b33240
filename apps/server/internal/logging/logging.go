// Package logging writes JSON logs through a buffer, which saves a system call per request.
package logging

import (
	"bufio"
	"io"
	"log/slog"
	"sync"
	"time"
)

const (
	bufferBytes = 64 << 10
	flushDelay  = 100 * time.Millisecond
)

// NewLogger returns a logger whose records reach output within flushDelay.
// Call flush before the process exits.
func NewLogger(output io.Writer, level slog.Level) (logger *slog.Logger, flush func()) {
	writer := &bufferedWriter{output: output, buffer: bufio.NewWriterSize(output, bufferBytes)}
	return slog.New(slog.NewJSONHandler(writer, &slog.HandlerOptions{Level: level})), writer.flush
}

type bufferedWriter struct {
	output io.Writer

	mutex            sync.Mutex
	buffer           *bufio.Writer
	isFlushScheduled bool
}

func (w *bufferedWriter) Write(record []byte) (int, error) {
	w.mutex.Lock()
	defer w.mutex.Unlock()

	if !w.isFlushScheduled {
		w.isFlushScheduled = true
		time.AfterFunc(flushDelay, w.flush)
	}
	return w.buffer.Write(record)
}

func (w *bufferedWriter) flush() {
	w.mutex.Lock()
	defer w.mutex.Unlock()

	w.isFlushScheduled = false
	// A bufio.Writer refuses all writes after an error. The reset lets logging resume.
	if err := w.buffer.Flush(); err != nil {
		w.buffer.Reset(w.output)
	}
}
