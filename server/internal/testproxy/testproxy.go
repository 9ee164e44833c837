// Package testproxy simulates the outage of a TCP service.
package testproxy

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards the connections that it accepts on a loopback port.
type Proxy struct {
	Address *net.TCPAddr

	mutex sync.Mutex
	// Canceling online closes the open connections and refuses new ones.
	online       context.Context
	cancelOnline context.CancelFunc
	forwarders   sync.WaitGroup
}

// Start forwards to targetAddress until the test's cleanup.
func Start(t *testing.T, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().(*net.TCPAddr)}
	proxy.EndOutage()
	t.Cleanup(func() {
		proxy.StartOutage()
		require.NoError(t, listener.Close())
	})

	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.startForwarder(conn, targetAddress)
		}
	}()
	return proxy
}

// StartOutage returns once all connections are closed. New ones are closed on arrival.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelOnline()
	p.forwarders.Wait()
}

// EndOutage resumes forwarding.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.online, p.cancelOnline = context.WithCancel(context.Background())
}

func (p *Proxy) startForwarder(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	online := p.online
	p.forwarders.Go(func() { forwardConnection(online, client, targetAddress) })
}

func forwardConnection(ctx context.Context, client net.Conn, targetAddress string) {
	defer client.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	target, err := new(net.Dialer).DialContext(ctx, "tcp", targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyAndCancel := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyAndCancel(client, target)
	go copyAndCancel(target, client)
	<-ctx.Done()
}
