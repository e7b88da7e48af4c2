package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/spf13/cobra"

	"hortai/server/catalog"
	"hortai/server/internal/collector"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/weburl"
)

type inspectFeedOptions struct {
	feedURL     string
	filePath    string
	contentType string
	now         string
	publisherID string
}

func newInspectFeedCommand() *cobra.Command {
	var options inspectFeedOptions
	command := &cobra.Command{
		Use:   "inspect-feed --url URL",
		Short: "Print the articles that the collector would store from a feed, as JSON",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			previews, err := inspectFeed(command.Context(), options)
			if err != nil {
				return err
			}
			return writeJSON(command.OutOrStdout(), previews)
		},
	}
	flags := command.Flags()
	flags.StringVar(&options.feedURL, "url", "", "the feed's `URL`, against which its relative links are resolved")
	flags.StringVar(&options.filePath, "file", "", "read the feed from `PATH` and use no network")
	flags.StringVar(&options.contentType, "content-type", "", "use `TYPE` as the Content-Type header")
	flags.StringVar(&options.now, "now", "", "use `TIME` (RFC 3339) as the fetch time")
	flags.StringVar(&options.publisherID, "publisher", "", "apply the catalog settings of publisher `ID`")
	cobra.CheckErr(command.MarkFlagRequired("url"))
	return command
}

func inspectFeed(ctx context.Context, options inspectFeedOptions) ([]collector.Preview, error) {
	if _, err := weburl.Parse(options.feedURL); err != nil {
		return nil, fmt.Errorf("--url must be an http or https URL, not %q", options.feedURL)
	}
	now, err := parseFetchTime(options.now)
	if err != nil {
		return nil, err
	}
	sources, err := catalog.LoadDirectory(os.Getenv("CATALOG_DIRECTORY"))
	if err != nil {
		return nil, err
	}
	publisher := catalog.Publisher{BodyMode: catalog.BodyModeFeed}
	if options.publisherID != "" {
		var isKnown bool
		if publisher, isKnown = sources.FindPublisher(options.publisherID); !isKnown {
			return nil, fmt.Errorf("--publisher %q is not in the catalog", options.publisherID)
		}
	}

	response, err := readFeedDocument(ctx, options)
	if err != nil {
		return nil, err
	}
	defer response.Release()
	if options.contentType != "" {
		response.ContentType = options.contentType
	}
	return collector.PreviewFeed(response, publisher, sources.Taxonomy, now)
}

func parseFetchTime(text string) (time.Time, error) {
	if text == "" {
		return time.Now().Truncate(time.Second), nil
	}
	fetchTime, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return time.Time{}, fmt.Errorf("--now must be an RFC 3339 time such as 2027-01-11T09:00:00Z, not %q", text)
	}
	return fetchTime, nil
}

func readFeedDocument(ctx context.Context, options inspectFeedOptions) (fetcher.Response, error) {
	if options.filePath != "" {
		return fetcher.ReadFile(options.filePath, options.feedURL, fetcher.MaxFeedSize)
	}
	return fetcher.New(fetcher.NewTransport(fetcher.IsPublicAddress)).FetchFeed(ctx, options.feedURL, fetcher.Validators{})
}
