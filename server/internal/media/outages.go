package media

import (
	"net/url"
	"sync"
	"time"
)

// minOutageFailureCount tells an outage of a host from one broken image.
const minOutageFailureCount = 2

// outages suspends downloads from a host that keeps failing, so that its other images are refused
// at once instead of each waiting for a timeout. The zero value is ready for concurrent use.
type outages struct {
	mutex        sync.Mutex
	statesByHost map[string]hostState
}

type hostState struct {
	// failureCount is the number of temporary failures since the host's last successful download.
	failureCount int
	resumeAt     time.Time
}

func (o *outages) isSuspended(sourceURL string, now time.Time) bool {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	state := o.statesByHost[getHost(sourceURL)]
	return state.failureCount >= minOutageFailureCount && now.Before(state.resumeAt)
}

func (o *outages) addFailure(sourceURL string, resumeAt time.Time) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.statesByHost == nil {
		o.statesByHost = map[string]hostState{}
	}
	host := getHost(sourceURL)
	o.statesByHost[host] = hostState{failureCount: o.statesByHost[host].failureCount + 1, resumeAt: resumeAt}
}

func (o *outages) clearFailures(sourceURL string) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	delete(o.statesByHost, getHost(sourceURL))
}

func getHost(sourceURL string) string {
	parsedURL, err := url.Parse(sourceURL)
	if err != nil {
		return sourceURL
	}
	return parsedURL.Host
}
