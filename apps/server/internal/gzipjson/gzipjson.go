// Package gzipjson encodes values as gzip-compressed JSON, the format of all cached data.
package gzipjson

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io"
	"sync"
)

// writerPool avoids allocating about 1 MB of compressor state for each value.
var writerPool = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// Marshal returns the compressed JSON of value.
func Marshal(value any) ([]byte, error) {
	var buffer bytes.Buffer
	writer := writerPool.Get().(*gzip.Writer)
	defer writerPool.Put(writer)
	writer.Reset(&buffer)

	if err := json.NewEncoder(writer).Encode(value); err != nil {
		return nil, fmt.Errorf("encode JSON: %w", err)
	}
	if err := writer.Close(); err != nil {
		return nil, fmt.Errorf("compress JSON: %w", err)
	}
	// The copy has no spare capacity, which a cache would hold without counting it.
	return bytes.Clone(buffer.Bytes()), nil
}

// Decompress returns the JSON text in data.
func Decompress(data []byte) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("decompress JSON: %w", err)
	}
	return io.ReadAll(reader)
}

// Unmarshal decodes the result of Marshal.
func Unmarshal[T any](data []byte) (T, error) {
	var value T
	text, err := Decompress(data)
	if err != nil {
		return value, err
	}
	err = json.Unmarshal(text, &value)
	return value, err
}
