package httpapi

import (
	"context"
	"time"

	"brando/server/internal/api"
)

const readinessTimeout = 2 * time.Second

func (*handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Store.Ping(ctx); err != nil {
		return nil, err
	}
	return api.GetReadiness200Response{}, nil
}
