package fakeprovider

import (
	"io"
	"net/http"
	"time"
)

// Respond answers every call with status and body.
func Respond(status int, body string) Middleware {
	return func(http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			w.WriteHeader(status)
			_, _ = io.WriteString(w, body) // An error means that the client has disconnected.
		})
	}
}

// Delay answers normally after duration.
func Delay(duration time.Duration) Middleware {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			time.Sleep(duration)
			next.ServeHTTP(w, r)
		})
	}
}

// BlockUntil answers normally once release is closed. With nil, it never answers.
func BlockUntil(release <-chan struct{}) Middleware {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			// net/http detects a disconnect only after the request body has been read.
			_, _ = io.Copy(io.Discard, r.Body)
			select {
			case <-release:
				next.ServeHTTP(w, r)
			case <-r.Context().Done():
			}
		})
	}
}

// TruncateBody closes the connection in the middle of a 200 response.
func TruncateBody(http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Length", "1000")
		_, _ = io.WriteString(w, `{"hourly":{"time":[`) // The server closes the connection next.
	})
}
