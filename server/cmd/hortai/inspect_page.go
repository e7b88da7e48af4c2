package main

import (
	"cmp"
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"hortai/server/internal/extractor"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/weburl"
)

type inspectPageOptions struct {
	pageURL     string
	filePath    string
	contentType string
}

type pagePreview struct {
	Title    string   `json:"title"`
	ImageURL *string  `json:"imageUrl"`
	Tags     []string `json:"tags"`
	BodyHTML *string  `json:"bodyHtml"`
}

func newInspectPageCommand() *cobra.Command {
	var options inspectPageOptions
	command := &cobra.Command{
		Use:   "inspect-page --url URL",
		Short: "Print the article that the collector would extract from a page, as JSON",
		Long: "Print the article that the collector would extract from a page, as JSON.\n" +
			"bodyHtml is null when the page has no readable article, as behind a paywall or a consent dialog.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			preview, err := inspectPage(command.Context(), options)
			if err != nil {
				return err
			}
			return writeJSON(command.OutOrStdout(), preview)
		},
	}
	flags := command.Flags()
	flags.StringVar(&options.pageURL, "url", "", "the page's `URL`, against which its relative links are resolved")
	flags.StringVar(&options.filePath, "file", "", "read the page from `PATH` and use no network")
	flags.StringVar(&options.contentType, "content-type", "", "use `TYPE` as the Content-Type header")
	cobra.CheckErr(command.MarkFlagRequired("url"))
	return command
}

func inspectPage(ctx context.Context, options inspectPageOptions) (pagePreview, error) {
	if _, err := weburl.Parse(options.pageURL); err != nil {
		return pagePreview{}, fmt.Errorf("--url must be an http or https URL, not %q", options.pageURL)
	}
	response, err := readPageDocument(ctx, options)
	if err != nil {
		return pagePreview{}, err
	}
	defer response.Release()
	page, err := extractor.Extract(response.Body, extractor.Options{
		PageURL:     response.URL,
		ContentType: cmp.Or(options.contentType, response.ContentType),
	})
	if err != nil {
		return pagePreview{}, err
	}
	preview := pagePreview{Title: page.Title, Tags: append([]string{}, page.Tags...)}
	if page.ImageURL != "" {
		preview.ImageURL = &page.ImageURL
	}
	if page.BodyHTML != "" {
		preview.BodyHTML = &page.BodyHTML
	}
	return preview, nil
}

func readPageDocument(ctx context.Context, options inspectPageOptions) (fetcher.Response, error) {
	if options.filePath != "" {
		return fetcher.ReadFile(options.filePath, options.pageURL, fetcher.MaxPageSize)
	}
	return fetcher.New(fetcher.NewTransport(fetcher.IsPublicAddress)).FetchPage(ctx, options.pageURL)
}
