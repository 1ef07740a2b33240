package server_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards loopback connections to PostgreSQL, and can simulate an outage.
type databaseProxy struct {
	databaseURL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func (e *environment) startDatabaseProxy() *databaseProxy {
	t := e.t
	t.Helper()
	target, err := pgconn.ParseConfig(e.databaseURL)
	require.NoError(t, err)
	proxiedURL, err := url.Parse(e.databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxiedURL.Host = listener.Addr().String()
	proxy := &databaseProxy{databaseURL: proxiedURL.String()}
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.setDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(t.Context(), client, target)
		}
	}()
	return proxy
}

// setDown(true) closes every open connection, and each new one until setDown(false).
func (p *databaseProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) registerConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}

func (p *databaseProxy) forwardConnection(ctx context.Context, client net.Conn, target *pgconn.Config) {
	defer client.Close()
	if !p.registerConnection(client) {
		return
	}
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	database, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer database.Close()

	go func() {
		defer client.Close()
		_, _ = io.Copy(client, database)
	}()
	_, _ = io.Copy(database, client)
}
